import { TEXT_LIMITS } from '@nearlight/common';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../shared';

type ProfileTextFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function NameField(props: ProfileTextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('profile.fields.displayName')}
      placeholder={t('profile.fields.namePlaceholder')}
      characterLimit={TEXT_LIMITS.name.maximum}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function BioField(props: ProfileTextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      textVariant="quote"
      label={t('profile.fields.bio')}
      placeholder={t('profile.fields.bioPlaceholder')}
      characterLimit={TEXT_LIMITS.bio.maximum}
      {...props}
    />
  );
}
