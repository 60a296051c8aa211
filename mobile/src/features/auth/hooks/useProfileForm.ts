import { nameSchema, profileSchema } from '@vencejo/core';
import { useSchemaForm } from '../../../components/form';
import type { SchemaForm } from '../../../components/form';
import { useProfile, useSaveProfile } from '../../../store';

const profileFormSchema = profileSchema
  .pick({ name: true, operatorRegNo: true, phone: true, language: true })
  .extend({ name: nameSchema });

export type ProfileForm = SchemaForm<typeof profileFormSchema>;

export function useProfileForm(onSaved?: () => void): {
  form: ProfileForm;
  submitForm(): Promise<void>;
} {
  const { name, operatorRegNo, phone, language } = useProfile();
  const saveProfile = useSaveProfile();
  const form = useSchemaForm(profileFormSchema, { name, operatorRegNo, phone, language });
  const submitForm = form.handleSubmit(async values => {
    await saveProfile(values);
    onSaved?.();
  });
  return { form, submitForm };
}
