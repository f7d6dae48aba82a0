import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { colors, type Tone } from "@/constants/theme";
import { useLargeText } from "@/hooks/useLargeText";
import { Card, Divider } from "./Card";
import { Icon, type IconName, IconTile } from "./Icon";
import { Tappable } from "./Tappable";
import { Hint, Text } from "./Text";

interface RowProps {
  label: string;
  /** Cuts a label that can be very long, such as a tender's title. */
  labelLines?: number;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the whole row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function Row({
  label,
  labelLines,
  hint,
  icon,
  tone,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color={colors.outline} />,
}: RowProps): ReactElement {
  const stacked = useLargeText() && icon;
  const layout = `min-h-14 px-4 py-3 ${stacked ? "gap-1" : "flex-row items-center gap-3"}`;
  const tile = icon && <IconTile name={icon} tone={tone} />;
  const words = (
    <View className={`gap-0.5 ${stacked ? "" : "flex-1"}`}>
      <Text variant="label" numberOfLines={labelLines}>
        {label}
      </Text>
      {hint ? <Hint>{hint}</Hint> : null}
    </View>
  );
  const content = stacked ? (
    <>
      <View className="flex-row items-center justify-between">
        {tile}
        {trailing}
      </View>
      {words}
    </>
  ) : (
    <>
      {tile}
      {words}
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable
      role="button"
      onPress={onPress}
      className={`${layout} active:opacity-60`}
    >
      {content}
    </Tappable>
  ) : (
    <View className={layout}>{content}</View>
  );
}

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows in one card, with hairlines between them, under a small uppercase label. */
export function Group({ title, footnote, children }: GroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title && (
        <Text variant="overline" tone="muted" level={2} className="px-1 pt-1">
          {title}
        </Text>
      )}
      <Card flush>
        {(Children.toArray(children) as ReactElement[]).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && <Hint className="px-1">{footnote}</Hint>}
    </View>
  );
}
