import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDevice } from '../../context/DeviceContext.js';
import Button from '../ui/Button.js';
import Field from '../ui/Field.js';
import { extractLink } from './linkText.js';

const NO_LINK_MESSAGE = "There's no link to paste. Copy it from the listing first.";

const LinkField = () => {
  const { clipboard } = useDevice();
  const { field, fieldState } = useController({ name: 'url' });
  const [pasteError, setPasteError] = useState(null);

  const handleChangeText = (text) => {
    setPasteError(null);
    field.onChange(text);
  };

  const handlePaste = async () => {
    const link = extractLink(await clipboard.readText());
    if (link) {
      handleChangeText(link);
    } else {
      setPasteError(NO_LINK_MESSAGE);
    }
  };

  return (
    <Field
      ref={field.ref}
      label="Link"
      icon="link"
      placeholder="Facebook, Craigslist, OfferUp…"
      hint="Only the link is kept. Add the price, town and your own words."
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={field.value}
      onChangeText={handleChangeText}
      error={pasteError ?? fieldState.error?.message}
      trailing={<Button isCompact label="Paste" variant="text" onPress={handlePaste} />}
    />
  );
};

export default LinkField;
