import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Disk } from '@/lib/device/ports';

export const disk: Disk = { ...AsyncStorage, hasFragileIndex: Platform.OS === 'ios' };
