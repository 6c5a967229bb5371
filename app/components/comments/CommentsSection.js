import { useItemMenu } from '../../hooks/useItemMenu.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import InlineQueryFallback from '../ui/InlineQueryFallback.js';
import Text from '../ui/Text.js';
import CommentForm from './CommentForm.js';
import CommentMenu from './CommentMenu.js';
import CommentRow from './CommentRow.js';
import { useComments } from './useComments.js';

const CommentsSection = ({ set }) => {
  const menu = useItemMenu();
  const query = useComments(set);

  const renderFooter = () => {
    if (!query.data) {
      return <InlineQueryFallback query={query} />;
    }
    if (query.items.length === 0) {
      return (
        <Text variant="small" color="secondary">
          No comments yet. Ask a question or share what you know about this set.
        </Text>
      );
    }
    if (!query.hasNextPage) {
      return null;
    }
    if (query.fetchStatus !== 'idle' || query.isFetchNextPageError) {
      return <InlineQueryFallback query={query} onRetry={query.loadMore} />;
    }
    return (
      <Button label="Show earlier comments" variant="soft" isCompact onPress={query.loadMore} />
    );
  };

  return (
    <Card title="Comments">
      <CommentForm setId={set.id} />
      {query.items.map((comment) => (
        <CommentRow key={comment.id} comment={comment} onOpenMenu={menu.openMenu} />
      ))}
      {renderFooter()}
      {menu.item && (
        <CommentMenu
          key={menu.item.id}
          set={set}
          comment={menu.item}
          isVisible={menu.isOpen}
          onClose={menu.closeMenu}
        />
      )}
    </Card>
  );
};

export default CommentsSection;
