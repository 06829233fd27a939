import {Alert} from 'react-native';

export const dialogs = {
  /** Resolves to true only when the confirming button is pressed. */
  confirm: ({title, message, confirmLabel, cancelLabel, isDestructive}) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        {cancelable: true, onDismiss: () => resolve(false)},
      );
    }),
};
