import { FormProvider } from 'react-hook-form';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo } from '../../components/Logo';
import { Button, Card, Row, Screen, ScrollContent, Text } from '../../components/ui';
import { useStyles } from '../../contexts/ThemeContext';
import { ProfileFields } from './components/ProfileFields';
import { createStyles } from './FirstRunScreen.style';
import { useCreateProfileMutation } from './profiles.api';
import { useProfileForm } from './useProfileForm';

export function FirstRunScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const form = useProfileForm();
  const [createProfile, { isSuccess }] = useCreateProfileMutation();

  return (
    <Screen>
      <ScrollContent>
        <Card variant="summary" style={styles.introduction}>
          <Row gap="md">
            <Logo size={44} />
            <Text variant="title" color="onSummary">
              Yarrow
            </Text>
          </Row>
          <Text role="heading" variant="pageTitle" color="onSummary" isCompact>
            Every dose, for everyone at home
          </Text>
          <Text color="onSummary">
            Medicines, readings and symptoms in one place. No account, and it all works offline.
          </Text>
        </Card>
        <Card>
          <Text role="heading" variant="title">
            Create first profile
          </Text>
          <FormProvider {...form}>
            <ProfileFields />
          </FormProvider>
        </Card>
        <SafeAreaView edges={['bottom']} style={styles.actions}>
          {/* The screen stays mounted after the write, until the profiles are read again. */}
          <Button
            label="Save"
            isDisabled={isSuccess}
            onPress={form.handleSubmit((fields) => createProfile(fields))}
          />
          <Button
            variant="text"
            label="Import my records"
            onPress={() => navigation.navigate('Import')}
          />
        </SafeAreaView>
      </ScrollContent>
    </Screen>
  );
}
