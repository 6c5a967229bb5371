import { useOpenLink } from '../../hooks/useOpenLink.js';
import Icon from '../ui/Icon.js';
import MenuRow from '../ui/MenuRow.js';
import Section from '../ui/Section.js';

/** A section of `rows` (`{icon, label, description?, url?}`). A row with a `url` opens it. */
const LinkSection = ({ title, tone, rows }) => {
  const openLink = useOpenLink();

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {rows.map(({ url, ...row }) => (
        <MenuRow
          key={row.label}
          tone={tone}
          onPress={url ? () => openLink(url) : undefined}
          trailing={url ? <Icon name="open-outline" size={18} color="secondary" /> : null}
          {...row}
        />
      ))}
    </Section>
  );
};

export default LinkSection;
