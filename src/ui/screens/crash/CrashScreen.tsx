import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { FullPage } from '@/ui/shared/components/FullPage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FullPage
      title="Something went wrong"
      footer={<Button label="Back to the start" onPress={resetErrorBoundary} />}
    >
      <AppText role="alert" variant="prose">
        The app hit a fault of its own. Your portfolio and history are as they were last saved.
      </AppText>
    </FullPage>
  );
}
