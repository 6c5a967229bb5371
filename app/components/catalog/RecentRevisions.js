import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Text from '../ui/Text.js';
import ModelModeration from './ModelModeration.js';
import RevisionRow from './RevisionRow.js';

const MAX_ROW_COUNT = 3;

const RecentRevisions = ({ model }) => {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();

  return (
    <Card title="Revision history">
      {model.revisions.length === 0 && (
        <Text color="secondary">
          No edits yet. If something is wrong or missing, you can fix it.
        </Text>
      )}
      {model.revisions.slice(0, MAX_ROW_COUNT).map((revision) => (
        <RevisionRow key={revision.id} revision={revision} />
      ))}
      {model.revisions.length > MAX_ROW_COUNT && (
        <Button
          label="See all revisions"
          variant="soft"
          isCompact
          onPress={() => navigation.navigate('ModelRevisions', { modelId: model.id })}
        />
      )}
      {currentUser?.role === 'moderator' && <ModelModeration model={model} />}
    </Card>
  );
};

export default RecentRevisions;
