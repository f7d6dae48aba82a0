import { MAX_QUERY_LENGTH } from "@bidcheck/contract/desk/reading";
import { PanelLeftClose, PanelLeftOpen, Search } from "lucide-react";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { IconButton } from "@/components/common/IconButton";
import { useReview } from "@/hooks/useReview";
import { useSettled } from "@/hooks/useSettled";
import { useWords } from "@/hooks/useWords";
import { FileList } from "./FileList";
import { SearchResults } from "./SearchResults";

export function FilesPanel(): ReactElement {
  const { reading } = useWords();
  const { files } = useReview();
  const input = useRef<HTMLInputElement>(null);
  const [isOpen, setOpen] = useState(true);
  const [typed, setTyped] = useState("");
  const text = useSettled(typed.trim(), 200);

  // The browser's own search would find nothing in pictures of pages.
  useEffect(() => {
    function search(event: KeyboardEvent): void {
      if (
        event.code !== "KeyF" ||
        event.altKey ||
        !(event.ctrlKey || event.metaKey)
      )
        return;
      event.preventDefault();
      flushSync(() => setOpen(true));
      input.current?.focus();
      input.current?.select();
    }
    addEventListener("keydown", search);
    return () => removeEventListener("keydown", search);
  }, []);

  return (
    <nav
      aria-label={reading.files}
      className={`card flex shrink-0 flex-col ${isOpen ? "w-60 2xl:w-72" : "w-8"}`}
    >
      <div
        className={`flex h-11 shrink-0 items-center gap-1 border-b ${isOpen ? "px-1.5" : ""}`}
      >
        {isOpen && (
          <div className="relative flex-1">
            <Search
              size={14}
              className="pointer-events-none absolute left-2 top-[9px] text-muted"
            />
            <input
              ref={input}
              type="search"
              aria-label={reading.search}
              placeholder={reading.search}
              autoComplete="off"
              spellCheck={false}
              maxLength={MAX_QUERY_LENGTH}
              value={typed}
              onChange={({ target }) => setTyped(target.value)}
              className="h-8 w-full rounded-xl bg-canvas pl-7 pr-1 text-[13px] placeholder:text-muted"
            />
          </div>
        )}
        <IconButton
          icon={isOpen ? PanelLeftClose : PanelLeftOpen}
          label={isOpen ? reading.hideFiles : reading.showFiles}
          onPress={() => setOpen(!isOpen)}
        />
      </div>
      {isOpen && (
        <div className="flex flex-1 flex-col overflow-y-auto px-1.5 pb-3">
          {typed && text ? (
            <SearchResults key={files.length} text={text} />
          ) : (
            <FileList />
          )}
        </div>
      )}
    </nav>
  );
}
