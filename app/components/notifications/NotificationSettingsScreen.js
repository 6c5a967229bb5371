import { PUSH_KINDS } from '@scanline-scout/common/schemas/notifications.js';
import { useQuery } from '@tanstack/react-query';
import { useTheme } from '../../context/ThemeContext.js';
import { NOTIFICATION_SETTINGS_QUERY } from '../../service/notifications.js';
import Card from '../ui/Card.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import PushNotice from './PushNotice.js';
import PushSwitchRow from './PushSwitchRow.js';

const NotificationSettingsScreen = () => {
  const { tw } = useTheme();
  const query = useQuery(NOTIFICATION_SETTINGS_QUERY);

  const renderSwitch = (kind, index) => (
    <PushSwitchRow
      key={kind}
      kind={kind}
      isOn={query.data.switches[kind]}
      style={tw.style('min-h-14 px-4', index > 0 && 'border-t border-border')}
    />
  );

  return (
    <Screen title="Notifications" isGrouped isScrollable>
      <PushNotice />
      {query.data ? (
        <Section title="Notify me about">
          <Card style={tw`gap-0 p-0`}>{PUSH_KINDS.map(renderSwitch)}</Card>
          <Text variant="small" color="secondary" style={tw`px-1`}>
            Whatever you switch off still appears in your Inbox.
          </Text>
        </Section>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};

export default NotificationSettingsScreen;
