import {useState} from 'react';
import {Pressable, Text, View} from 'react-native';

/**
 * A tap menu is a button named `accessibilityLabel`. A long-press menu leaves its
 * child alone and adds an element with the role "menu" that takes the long press.
 */
export function FakeMenu({
  actions,
  accessibilityLabel,
  opensOnLongPress,
  style,
  children,
}) {
  const [visibleActions, setVisibleActions] = useState([]);
  const openMenu = () => setVisibleActions(actions);

  function selectAction(action) {
    setVisibleActions(action.actions ?? []);
    action.onPress?.();
  }

  return (
    <View style={style}>
      {opensOnLongPress ? (
        <>
          {children}
          <Pressable
            role="menu"
            aria-label={accessibilityLabel}
            onLongPress={openMenu}
          />
        </>
      ) : (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={openMenu}>
          {children}
        </Pressable>
      )}
      {visibleActions.map(action => (
        <Pressable
          key={action.id}
          role="menuitem"
          aria-selected={action.isSelected}
          disabled={action.isDisabled}
          onPress={() => selectAction(action)}>
          <Text>{action.title}</Text>
        </Pressable>
      ))}
    </View>
  );
}
