import type { ReactNode } from 'react';
import { useDiscardGuard } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useProfileForm } from '../hooks/useProfileForm';
import { ProfileView } from './ProfileScreen.view';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { form, submitForm } = useProfileForm(closeScreen);
  const { releaseGuard } = useDiscardGuard(form.formState.isDirty);

  function closeScreen(): void {
    releaseGuard();
    navigation.goBack();
  }

  return <ProfileView control={form.control} onSubmit={submitForm} />;
}
