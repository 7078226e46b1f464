import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../shared';

interface FilterSectionProps {
  title: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A titled group of chips. */
export function FilterSection({ title, role = 'group', children }: FilterSectionProps) {
  return (
    <View className="mb-1 gap-2">
      <SectionTitle title={title} />
      <View role={role} aria-label={title} className="flex-row flex-wrap gap-x-1.5 gap-y-2">
        {children}
      </View>
    </View>
  );
}
