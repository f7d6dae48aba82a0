import type { ReactElement } from "react";
import { Group, Row } from "@/components/common/Row";
import { strings } from "@/constants/strings";
import { useProvider } from "@/hooks/useProvider";

export function SupportGroup({
  title,
}: {
  title: string;
}): ReactElement | null {
  const provider = useProvider();
  if (!provider) return null;
  const { name = strings.support.title, support } = provider;
  return (
    <Group title={title}>
      <Row
        icon="life-buoy"
        label={name}
        hint={support && strings.support.writeTo({ address: support.address })}
        onPress={support?.write}
      />
    </Group>
  );
}
