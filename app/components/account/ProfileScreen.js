import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import AppearanceRow from '../about/AppearanceRow.js';
import LocationSettings from '../filters/LocationSettings.js';
import { useQueueItems } from '../finds/DraftQueueContext.js';
import Screen from '../ui/Screen.js';
import Section from '../ui/Section.js';
import AccountActions from './AccountActions.js';
import GuestSummary from './GuestSummary.js';
import ProfileLinks from './ProfileLinks.js';
import ProfileSummary from './ProfileSummary.js';
import { PROFILE_QUERY_KEY } from './useProfileRefresh.js';

const COLLECTING_LINKS = [
  { screen: 'Collection', label: 'My Collection', icon: 'albums-outline', tone: 'purple' },
  { screen: 'MyFinds', label: 'My Finds', icon: 'camera-outline', tone: 'success' },
  { screen: 'Favorites', label: 'Favorites', icon: 'heart-outline', tone: 'pink' },
  { screen: 'SavedSearches', label: 'Saved Searches', icon: 'bookmark-outline', tone: 'warning' },
  { screen: 'Catalog', label: 'Catalog', icon: 'book-outline', tone: 'accent', isPublic: true },
];
const DRAFTS_LINK = {
  screen: 'Drafts',
  label: 'Drafts',
  icon: 'cloud-upload-outline',
  tone: 'success',
};
const MODERATOR_LINKS = [
  { screen: 'ModerationQueue', label: 'Moderation Queue', icon: 'shield-outline', tone: 'purple' },
];
const ACCOUNT_LINKS = [
  {
    screen: 'NotificationSettings',
    label: 'Notifications',
    icon: 'notifications-outline',
    tone: 'warning',
  },
  { screen: 'BlockedUsers', label: 'Blocked users', icon: 'ban-outline', tone: 'danger' },
];
const SIGN_IN_LINKS = [
  { screen: 'Passkeys', label: 'Passkeys', icon: 'finger-print', tone: 'success' },
  { screen: 'ChangePassword', label: 'Change password', icon: 'key-outline', tone: 'warning' },
  { screen: 'ChangeEmail', label: 'Change email', icon: 'mail-outline', tone: 'accent' },
];
const APP_LINKS = [
  {
    screen: 'About',
    label: 'About',
    icon: 'information-circle-outline',
    tone: 'neutral',
    isPublic: true,
  },
];

const ProfileScreen = () => {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const draftCount = useQueueItems().length;

  // Points and rank change through other screens, other users and the passage of time.
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    }, [queryClient]),
  );

  return (
    // The key returns the scroll position to the top after a sign-out.
    <Screen key={user?.id} title="Profile" isTab isGrouped isScrollable>
      {user ? <ProfileSummary user={user} /> : <GuestSummary />}
      <Section title="Collecting">
        <ProfileLinks links={COLLECTING_LINKS} />
        {draftCount > 0 && <ProfileLinks links={[{ ...DRAFTS_LINK, value: draftCount }]} />}
      </Section>
      {user?.role === 'moderator' && (
        <Section title="Moderation">
          <ProfileLinks links={MODERATOR_LINKS} />
        </Section>
      )}
      {user && (
        <Section title="Account">
          <ProfileLinks links={ACCOUNT_LINKS} />
        </Section>
      )}
      {user && (
        <Section title="Sign-in">
          <ProfileLinks links={SIGN_IN_LINKS} />
        </Section>
      )}
      <Section title="App">
        <LocationSettings />
        <AppearanceRow />
        <ProfileLinks links={APP_LINKS} />
      </Section>
      {user && <AccountActions />}
    </Screen>
  );
};

export default ProfileScreen;
