import { useState } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../../constants/tokens.js';
import { useLayout } from '../../context/useLayout.js';
import { usePlayer } from '../../context/usePlayer.js';
import { isActive } from '../../stores/player.js';
import Trailing from '../common/Trailing';
import Tuck from '../common/Tuck';
import ReaderDock from './ReaderDock';
import ReaderHeader from './header/ReaderHeader';
import ChapterSwipe from './text/ChapterSwipe';
import ChapterText from './text/ChapterText';
import NoText from './text/NoText';
import PageTurn from './text/PageTurn';
import { useAnnotations } from './useAnnotations.js';
import { useTuckedTabBar } from './useTuckedTabBar.js';

const MARGIN = 24;
// The bars' usual heights, so that measuring them moves no text.
const HEADER_HEIGHT = 56;
const BAR_HEIGHTS = { idle: 60, playing: 132 };
const HEADER = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 };

const useHeight = initial => {
  const [height, setHeight] = useState(initial);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
};

/** The text, with the bars that float over it. */
const ReadingPane = ({
  reading,
  panes,
  focus,
  opened,
  spoken,
  bar,
  leading,
  footer,
}) => {
  const { clearance, isWide, isShort } = useLayout();
  const [headerHeight, measureHeader] = useHeight(HEADER_HEIGHT);
  const [barHeight, measureBar] = useHeight(0);
  const barRoom = Math.max(
    barHeight,
    BAR_HEIGHTS[usePlayer(isActive) ? 'playing' : 'idle'],
  );
  const [dockHeight, measureDock] = useHeight(0);
  const [tuckedVisit, setTuckedVisit] = useState(null);
  const annotations = useAnnotations(reading.translation);

  const hasDock = Boolean(focus.selection) || panes.isDrawer;
  const isTucked = tuckedVisit === reading.visit && !isWide && !spoken;
  useTuckedTabBar(isTucked || hasDock);

  const margin = Math.max(
    MARGIN,
    (panes.textFrame.width - LAYOUT.readingWidth) / 2,
  );
  // A phone on its side has the footer after the text, which needs the room.
  const pinsFooter = footer && !(isShort && reading.text?.verses.length > 0);
  const floor = pinsFooter ? 0 : clearance.bottom;
  const frame = {
    paddingHorizontal: margin,
    paddingTop: headerHeight + 8,
    paddingBottom: Math.max(floor + barRoom, hasDock ? dockHeight : 0) + 16,
  };

  return (
    <View className="overflow-hidden" style={panes.textFrame}>
      <Trailing startsEmpty>
        <Tuck isTucked={isTucked} distance={-headerHeight} style={HEADER}>
          <View
            className="bg-page px-4"
            onLayout={measureHeader}
            onFocus={() => setTuckedVisit(null)}
          >
            <ReaderHeader leading={leading} reading={reading} panes={panes} />
          </View>
        </Tuck>
      </Trailing>
      <View className="flex-1 overflow-hidden">
        <ChapterSwipe reading={reading}>
          {reading.text?.verses.length > 0 ? (
            <PageTurn>
              <ChapterText
                key={`${reading.translation} ${reading.visit}`}
                reading={reading}
                focus={focus}
                annotations={annotations}
                underlined={
                  focus.selection ?? (panes.isDrawer ? focus.studied : null)
                }
                opened={opened}
                spoken={spoken}
                frame={frame}
                width={panes.textFrame.width - 2 * margin}
                footer={!pinsFooter && footer}
                onTuck={tucks => setTuckedVisit(tucks ? reading.visit : null)}
              />
            </PageTurn>
          ) : (
            <Trailing startsEmpty>
              <NoText reading={reading} frame={frame} />
            </Trailing>
          )}
        </ChapterSwipe>
        <Trailing startsEmpty>
          {bar && (
            <View
              pointerEvents="box-none"
              className="absolute inset-x-4"
              style={{ bottom: floor }}
            >
              <Tuck isTucked={isTucked} distance={floor + barHeight}>
                <View
                  pointerEvents="box-none"
                  className="w-full max-w-[696px] self-center pb-2"
                  onLayout={measureBar}
                >
                  {bar}
                </View>
              </Tuck>
            </View>
          )}
        </Trailing>
      </View>
      {pinsFooter && (
        <View
          className="gap-1 pt-2"
          style={{
            paddingHorizontal: margin,
            paddingBottom: clearance.bottom + 16,
          }}
        >
          {footer}
        </View>
      )}
      {hasDock && (
        <ReaderDock
          reading={reading}
          panes={panes}
          focus={focus}
          onLayout={measureDock}
        />
      )}
    </View>
  );
};

export default ReadingPane;
