import type { ReactElement } from "react";
import { Group, Row } from "@/components/common/Row";
import { useProvider } from "@/hooks/useProvider";
import { useWords } from "@/hooks/useWords";

export function SupportGroup({
  title,
}: {
  title: string;
}): ReactElement | null {
  const words = useWords();
  const provider = useProvider();
  if (!provider) return null;
  const { name = words.support.title, support } = provider;
  return (
    <Group title={title}>
      <Row
        icon="life-buoy"
        label={name}
        hint={support && words.support.writeTo({ address: support.address })}
        onPress={support?.write}
      />
    </Group>
  );
}
