import { View } from 'react-native';
import { Button } from './Button';
import { FieldError } from './FieldError';

interface NextPageButtonProps {
  label: string;
  /** The result of useAction. */
  action: { run: () => void; isPending: boolean; errorText: string | null };
  className?: string;
}

export function NextPageButton({ label, action: { run, isPending, errorText }, className = '' }: NextPageButtonProps) {
  return (
    <View className={`gap-3 ${className}`}>
      {errorText !== null && <FieldError message={errorText} />}
      <Button variant="ghost" label={label} isLoading={isPending} onPress={run} />
    </View>
  );
}
