import type { ExcerptRow } from "@bidcheck/contract";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Animated, Platform, type ScrollView, View } from "react-native";
import { Caption } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useTextScale } from "@/hooks/useTextScale";
import { useWords } from "@/hooks/useWords";
import { layOutColumns, sum } from "@/utils/columnWidths";
import { isMarked, MarkedText, plainText } from "./MarkedText";

interface Props {
  rows: ExcerptRow[];
  /** A sheet's letters. With them it has its row numbers too. */
  columns?: string[];
}

/** Scrolls sideways, and opens with the quote in view. */
export function ExcerptTable({ rows, columns = [] }: Props): ReactElement {
  const text = useWords().excerpt;
  const scroller = useRef<ScrollView>(null);
  const [scrolled] = useState(() => new Animated.Value(0));
  const [room, setRoom] = useState(0);

  const { gutter, widths, overflows } = layOutColumns(
    rows,
    room,
    useTextScale(),
  );

  const marked =
    rows
      .map(({ cells }) => cells.map(isMarked))
      .find((row) => row.includes(true)) ?? [];
  const start = sum(widths.slice(0, Math.max(0, marked.indexOf(true))));
  const end = sum(widths.slice(0, marked.lastIndexOf(true) + 1));
  const x = room > 0 ? Math.max(0, Math.min(start, end + gutter - room)) : 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x, animated: false });
  }, [x]);

  // The row numbers stay in place while the cells pass under them.
  const rowNumber = (label: string | number | null): ReactElement | null =>
    gutter > 0 ? (
      <Animated.View
        aria-hidden
        style={{
          width: gutter,
          zIndex: 1,
          backgroundColor: colors.canvas,
          transform: [{ translateX: scrolled }],
        }}
      >
        <Caption className="py-2 text-center">{label}</Caption>
      </Animated.View>
    ) : null;

  return (
    <View className="overflow-hidden rounded-xl border border-hairline bg-paper">
      <Animated.ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { x: scrolled } } }],
          {
            useNativeDriver: Platform.OS !== "web",
          },
        )}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <View>
          {columns.length > 0 && (
            <View aria-hidden className="flex-row bg-canvas">
              {rowNumber(null)}
              {columns.map((letters, column) => (
                <View
                  key={letters}
                  className="border-l border-hairline"
                  style={{ width: widths[column] }}
                >
                  <Caption className="py-2 text-center">{letters}</Caption>
                </View>
              ))}
            </View>
          )}
          {[...rows.entries()].map(
            ([at, { kind, number, afterGap, cells }]) => (
              <View
                key={at}
                className={`flex-row border-hairline ${afterGap ? "border-t-4" : at > 0 || gutter > 0 ? "border-t" : ""}`}
              >
                {rowNumber(number)}
                {[...cells.entries()].map(([column, spans]) => {
                  const words = plainText(spans);
                  const named = columns[column]
                    ? text.spokenCell({
                        address: `${columns[column]}${number}`,
                        text: words,
                      })
                    : words;
                  return (
                    <View
                      key={column}
                      className={`border-hairline px-2 py-1.5 ${column > 0 || gutter > 0 ? "border-l" : ""}`}
                      style={{ width: widths[column] }}
                    >
                      {words !== "" && (
                        <MarkedText
                          spans={spans}
                          variant={kind === "header" ? "smallStrong" : "small"}
                          tone={
                            kind === "header" || cells.some(isMarked)
                              ? "ink"
                              : "muted"
                          }
                          spoken={named}
                        />
                      )}
                    </View>
                  );
                })}
              </View>
            ),
          )}
        </View>
      </Animated.ScrollView>
      {overflows && (
        <Caption className="border-t border-hairline px-2 py-1.5 text-center">
          {text.moreColumns}
        </Caption>
      )}
    </View>
  );
}
