import { useQuery } from "@tanstack/react-query";
import { Link } from "@tanstack/react-router";
import { Inbox, Plus, SearchX, Users } from "lucide-react";
import { type ReactElement, useState } from "react";
import { isMailFailing } from "@/api/endpoints/team";
import { BUTTON_LOOKS } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { Notice } from "@/components/common/Notice";
import { QueryState } from "@/components/common/QueryState";
import { Column } from "@/components/common/Section";
import { TextField } from "@/components/common/TextField";
import { QueueList } from "@/components/queue/QueueList";
import { queryKeys } from "@/constants/queryKeys";
import { useChecks } from "@/hooks/queries/useChecks";
import { useMe } from "@/hooks/queries/useMe";
import { useWords } from "@/hooks/useWords";
import { groupQueue } from "@/utils/queue";

export function QueueScreen(): ReactElement {
  const { desk, queue, order, team, checks } = useWords();
  const [search, setSearch] = useState("");
  const mail = useQuery({
    queryKey: queryKeys.mail,
    queryFn: isMailFailing,
    refetchInterval: 60_000,
  });
  const nothing = search.trim() ? (
    <EmptyState
      icon={SearchX}
      title={checks.noMatch}
      hint={checks.noMatchHint}
    />
  ) : (
    <EmptyState icon={Inbox} title={queue.empty} hint={queue.emptyHint} />
  );
  return (
    <>
      <Header title={desk.title}>
        {useMe()?.role === "admin" && (
          <Link to="/staff" className={BUTTON_LOOKS.secondary}>
            <Users size={16} />
            {team.title}
          </Link>
        )}
        <Link to="/new" className={BUTTON_LOOKS.primary}>
          <Plus size={16} />
          {order.create}
        </Link>
      </Header>
      <Column>
        {mail.data && (
          <Notice tone="accent" title={queue.mailFailing}>
            {queue.mailFailingHint}
          </Notice>
        )}
        <TextField
          bare
          type="search"
          label={checks.search}
          placeholder={queue.searchHint}
          inputClassName="h-10 rounded-xl px-4"
          value={search}
          onChange={setSearch}
        />
        <QueryState query={useChecks()}>
          {(all) => {
            const groups = groupQueue(all, search, Date.now());
            return groups.length > 0
              ? groups.map((group) => <QueueList key={group.name} {...group} />)
              : nothing;
          }}
        </QueryState>
      </Column>
    </>
  );
}
