import Unplug from 'lucide-react-native/icons/unplug';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { ThemeScope } from '~/theme/ThemeScope';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ThemeScope appearance="dark" className="flex-1 bg-previewBackground">
      <ScrollView contentContainerClassName="grow justify-center px-8 py-16">
        <EmptyState
          icon={Unplug}
          tint="orange"
          title="Something went wrong"
          message="Seamlight hit a problem and stopped controlling the jacket. Your saved layouts and favourites are safe."
        >
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollView>
    </ThemeScope>
  );
}
