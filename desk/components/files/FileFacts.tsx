import type { UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { useWords } from "@/hooks/useWords";

/** The lines under a file's name. */
export function FileFacts({ file }: { file: UploadedDocument }): ReactElement {
  const { reading, checks } = useWords();
  const { pageCount, problem, signatures } = file;
  const { intact: unchanged, changed, unknown } = checks.sinceSigning;
  return (
    <>
      {pageCount > 0 && <span>{reading.pageCount({ count: pageCount })}</span>}
      {problem && (
        <span className="text-waiting-deep">{reading.problems[problem]}</span>
      )}
      {[...signatures.entries()].map(([at, { name, intact }]) => (
        <span
          key={at}
          className={intact === false ? "font-semibold text-accent-deep" : ""}
        >
          {name ? checks.signedBy({ name }) : checks.signerUnknown}.{" "}
          {intact === null ? unknown : intact ? unchanged : changed}.
        </span>
      ))}
      {signatures.length > 0 && <span>{checks.certificateUnchecked}</span>}
    </>
  );
}
