import LongList from '../common/LongList';
import { useColumn } from '../common/useColumn.js';
import { useOpenAtRow } from '../common/useOpenAtRow';
import CreedUnit from './CreedUnit';

/** A scrolling run of units. The rest of its props go to the list. */
const CreedUnits = ({ units, hidesAnswers, opensAt, ...props }) => (
  <LongList
    data={units}
    extraData={hidesAnswers}
    keyExtractor={unit => unit.ref}
    contentContainerStyle={useColumn('reading').content}
    // Text without controls must still be reachable by keyboard.
    tabIndex={0}
    renderItem={({ item, index }) => (
      // The key closes a recycled row's proofs, and hides its answer anew.
      <CreedUnit
        key={item.ref + hidesAnswers}
        unit={item}
        before={units[index - 1]}
        hidesAnswer={hidesAnswers}
      />
    )}
    {...useOpenAtRow(opensAt)}
    {...props}
  />
);

export default CreedUnits;
