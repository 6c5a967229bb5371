import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import IconTile from './IconTile.js';
import Sheet from './Sheet.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A menu of `actions`. The chosen one runs after the sheet has closed, so it may open a modal. */
const ActionSheet = ({ isVisible, onClose, title, actions }) => {
  const { tw } = useTheme();
  const pendingAction = useRef(null);

  const handleSelect = (action) => {
    pendingAction.current = action;
    onClose();
  };

  const runPendingAction = () => {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.onPress();
  };

  return (
    <Sheet isVisible={isVisible} onClose={onClose} onClosed={runPendingAction} title={title}>
      <ScrollView alwaysBounceVertical={false} style={tw`grow-0`}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            onPress={() => handleSelect(action)}
            style={tw.style(
              'min-h-14 flex-row items-center gap-3 px-5 py-2',
              action.isDestructive && 'border-t border-border',
            )}
          >
            {action.icon && (
              <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />
            )}
            <Text
              weight="medium"
              color={action.isDestructive ? 'danger' : 'primary'}
              style={tw`flex-1`}
            >
              {action.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Sheet>
  );
};

export default ActionSheet;
