import { type Category, categorySchema } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { MARK_LOOKS } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";

export function CategoryChoice({
  value,
  onChange,
}: {
  value: Category;
  onChange(category: Category): void;
}): ReactElement {
  const { writing, terms } = useWords();
  return (
    <fieldset
      aria-label={writing.category}
      className="flex gap-0.5 rounded-full bg-canvas p-0.5"
    >
      {categorySchema.options.map((category) => (
        <label
          key={category}
          className={`relative flex-auto rounded-full p-2 text-center text-xs font-semibold ${category === value ? MARK_LOOKS[category].badge : "text-muted hover:bg-ink/5"}`}
        >
          <input
            type="radio"
            name="category"
            checked={category === value}
            onChange={() => onChange(category)}
            className="absolute inset-0 size-full cursor-pointer appearance-none rounded-full focus-visible:outline-offset-1"
          />
          {terms.categories[category].nameOfOne}
        </label>
      ))}
    </fieldset>
  );
}
