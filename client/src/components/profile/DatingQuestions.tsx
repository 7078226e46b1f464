import { genderSchema, type DatingAnswers } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Note, Text } from '../shared';
import { toggleItem } from './toggleItem';

export type DatingChoices = Pick<DatingAnswers, 'gender' | 'datingGenders'>;

interface QuestionProps {
  title: string;
  role: 'radiogroup' | 'group';
  note: ReactNode;
  children: ReactNode;
}

function Question({ title, role, note, children }: QuestionProps) {
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <View role={role} aria-label={title} className="flex-row flex-wrap gap-2">
        {children}
      </View>
      {note}
    </View>
  );
}

interface DatingQuestionsProps {
  answers: DatingChoices;
  onChange: (change: Partial<DatingChoices>) => void;
}

export function DatingQuestions({ answers: { gender, datingGenders }, onChange }: DatingQuestionsProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-5">
      <Question
        title={t('profile.fields.gender')}
        role="radiogroup"
        note={
          <Note
            icon="eye-outline"
            text={t(gender === null ? 'profile.dating.noGenderNote' : 'profile.dating.genderNote')}
          />
        }
      >
        {[...genderSchema.options, null].map((option) => (
          <Chip
            key={option ?? 'none'}
            role="radio"
            label={t(option === null ? 'profile.dating.noGender' : `profile.genders.${option}`)}
            isSelected={option === gender}
            onPress={() => onChange({ gender: option })}
          />
        ))}
      </Question>
      <Question
        title={t('profile.fields.datingGenders')}
        role="group"
        note={<Note icon="lock-closed-outline" text={t('profile.dating.datingGendersNote')} />}
      >
        {genderSchema.options.map((option) => (
          <Chip
            key={option}
            label={t(`profile.dating.groups.${option}`)}
            isSelected={datingGenders.includes(option)}
            onPress={() => onChange({ datingGenders: toggleItem(datingGenders, option) })}
          />
        ))}
        <Chip
          label={t('profile.dating.everyone')}
          isSelected={datingGenders.length === 0}
          onPress={() => onChange({ datingGenders: [] })}
        />
      </Question>
    </View>
  );
}
