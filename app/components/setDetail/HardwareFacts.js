import { SCAN_TYPE_LABELS, formatScreenSize, listInputs } from '@scanline-scout/common/setFacts.js';
import { useUnits } from '../../hooks/useUnits.js';
import { describeWeight } from '../../utils/setWeight.js';
import SetFact from '../sets/SetFact.js';

/** The size, scan type, inputs and weight of `set`, as far as they are known. */
const HardwareFacts = ({ set }) => {
  const weight = describeWeight(set, useUnits());
  const screen = [
    set.screenSizeIn && `${formatScreenSize(set.screenSizeIn)} screen`,
    SCAN_TYPE_LABELS[set.scanType]?.label,
  ];
  const [title, detail] = [screen.filter(Boolean).join(' · '), listInputs(set).join(', ')].filter(
    Boolean,
  );

  return (
    <>
      {title && <SetFact icon="television-classic" title={title} detail={detail} />}
      {weight && <SetFact icon="barbell-outline" {...weight} />}
    </>
  );
};

export default HardwareFacts;
