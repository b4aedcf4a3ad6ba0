import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Disk } from '@/lib/device/ports';

export const disk: Disk = AsyncStorage;
