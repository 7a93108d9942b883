import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { value, onChangeText } = fieldProps;
  return (
    <TextField
      isLabelHidden
      icon={Search}
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear text"
            color="mutedText"
            size="medium"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
