import { ActivityIndicator, Pressable, View } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';

interface ShutterButtonProps {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ label, isBusy, onPress }: ShutterButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="h-20 w-20 rounded-full border-[3px] border-onHero p-1 active:opacity-70"
    >
      <View className={`flex-1 items-center justify-center rounded-full ${isBusy ? 'bg-onHero/20' : 'bg-onHero'}`}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onHero} />}
      </View>
    </Pressable>
  );
}
