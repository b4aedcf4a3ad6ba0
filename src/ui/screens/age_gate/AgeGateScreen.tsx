import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { APP_NAME } from '@/constants/legal';
import { useSimulator } from '@/hooks/useSimulator';
import { useTask } from '@/hooks/useTask';
import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { CheckRow } from '@/ui/shared/components/CheckRow';
import { FullPage } from '@/ui/shared/components/FullPage';
import { LegalPoints } from '@/ui/shared/components/LegalPoints';
import { Notice } from '@/ui/shared/components/Notice';
import { layout } from '@/ui/shared/styles/layout';

export function AgeGateScreen(): ReactNode {
  const confirm = useTask(useSimulator().record.confirmAge);
  const [isAdult, setAdult] = useState(false);
  const [understands, setUnderstands] = useState(false);
  const [hasDeclined, setDeclined] = useState(false);

  if (hasDeclined) {
    return (
      <FullPage
        title="Goodbye for now"
        footer={<Button kind="outlined" label="Go back" onPress={() => setDeclined(false)} />}
      >
        <AppText role="alert" variant="prose">
          This app is only for adults aged 18 or over who accept that it is a simulation. Nothing
          was saved. You can close it now.
        </AppText>
      </FullPage>
    );
  }

  const footer = (
    <>
      {confirm.result?.ok === false && (
        <Notice
          kind="problem"
          title="Your portfolio could not be saved"
          detail="Free some storage space and try again."
        />
      )}
      <View>
        <CheckRow
          testID="gate-adult"
          label="I am 18 or older"
          checked={isAdult}
          onChange={setAdult}
        />
        <CheckRow
          testID="gate-simulation"
          label="I understand this is a simulation"
          checked={understands}
          onChange={setUnderstands}
        />
      </View>
      <View style={layout.row}>
        <Button
          testID="gate-decline"
          kind="outlined"
          label="Decline"
          onPress={() => setDeclined(true)}
          style={layout.fill}
        />
        <Button
          testID="gate-continue"
          label="Continue"
          disabled={!isAdult || !understands}
          busy={confirm.isRunning}
          onPress={confirm.run}
          style={layout.fill}
        />
      </View>
    </>
  );
  return (
    <FullPage title={APP_NAME} footer={footer}>
      <LegalPoints />
    </FullPage>
  );
}
