import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = { placeholder: string; query: string; onChangeQuery: (query: string) => void };

export function SearchField({ placeholder, query, onChangeQuery }: Props) {
  return (
    <View className="flex-1">
      <TextField
        label={placeholder}
        isLabelVisible={false}
        placeholder={placeholder}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeQuery}
        leading={
          <View className="pl-3 pr-2">
            <Icon icon={Search} size={19} color="mutedForeground" />
          </View>
        }
        trailing={
          query !== '' && (
            <IconButton
              icon={X}
              label="Empty the search field"
              variant="plain"
              onPress={() => onChangeQuery('')}
            />
          )
        }
      />
    </View>
  );
}
