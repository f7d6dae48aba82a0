import { X } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import {
  Dialog as AriaDialog,
  Heading,
  Modal,
  ModalOverlay,
} from "react-aria-components";
import { useWords } from "@/hooks/useWords";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  onClose(): void;
  /** Fills the window. */
  large?: boolean;
  children: ReactNode;
  actions: ReactNode;
}

/** Open for as long as it is drawn. */
export function Dialog({
  title,
  onClose,
  large,
  children,
  actions,
}: Props): ReactElement {
  const { common } = useWords();
  return (
    <ModalOverlay
      isOpen
      onOpenChange={onClose}
      className="fixed inset-0 z-50 flex items-center justify-center bg-ink/50 p-6"
    >
      <Modal
        className={`flex max-h-full w-full rounded-3xl bg-paper ${large ? "h-full max-w-7xl" : "max-w-md"}`}
      >
        <AriaDialog className="flex min-w-0 flex-1 flex-col gap-4 p-5 outline-none">
          <div className="flex items-center justify-between gap-3">
            <Heading slot="title" className="text-lg font-bold">
              {title}
            </Heading>
            <IconButton icon={X} label={common.close} onPress={onClose} />
          </div>
          <div className="flex min-h-0 flex-1 flex-col gap-3 overflow-y-auto">
            {children}
          </div>
          <div className="flex flex-wrap items-center justify-end gap-2">
            {actions}
          </div>
        </AriaDialog>
      </Modal>
    </ModalOverlay>
  );
}
