-- Text as the desk searches it: without case, accents, spaces or punctuation, so that ab1234 finds AB-1234.
create function loose_text(value text) returns text language sql immutable parallel safe
return regexp_replace(fold_text(value) collate "C", '[[:space:][:punct:]\u00a0\u2000-\u206f]+', '', 'g');

drop index chat_messages_fold_text_idx;
alter table chat_messages add column serial text, add column manual_sha256 text, add column search_text text;
-- A card sent before its manual last changed is of a revision that is no longer known.
update chat_messages m set
    manual_sha256 = (
        select case when m.created_at >= updated_at then sha256 else repeat('0', 64) end from manuals where id = m.manual_id
    )
where manual_id is not null;
-- A short pending list, since the message that fills it waits while it is merged.
create index on chat_messages using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

alter table chat_notes add column search_text text generated always as (loose_text(text)) stored;
create index on chat_notes using gin (search_text gin_trgm_ops);

alter table chat_channels
    -- The last message that an agent had seen when they replied.
    add column answered_seq integer not null default 0,
    add column assigned_at timestamptz(3),
    add column snoozed_at timestamptz(3),
    -- Null for a snooze that only the customer's next message ends.
    add column snoozed_until timestamptz(3),
    add column labels text[] not null default '{}';
update chat_channels c set answered_seq = coalesce(
    (select max(seq) from chat_messages where channel_id = c.id and sender_id <> channel_id), 0
);
create index on chat_channels (snoozed_until) where snoozed_at is not null;

create table agent_presence (
    agent_id uuid primary key references users on delete cascade,
    is_away boolean not null default false,
    -- When they last replied, to within a minute. An open window says nothing of whether anyone is at it.
    replied_at timestamptz(3)
);

-- What a colleague did with an agent's conversation, until that agent opens it.
create table inbox_notices (
    agent_id uuid not null references users on delete cascade,
    channel_id uuid not null references chat_channels on delete cascade,
    text text not null,
    created_at timestamptz(3) not null default now(),
    primary key (agent_id, channel_id)
);
create index on inbox_notices (channel_id);

create table reset_code_issues (
    id bigint generated always as identity primary key,
    customer_id uuid references users on delete set null,
    agent_id uuid references users on delete set null,
    created_at timestamptz(3) not null default now()
);
create index on reset_code_issues (customer_id);

alter table requests
    add column assignee_id uuid references users on delete set null,
    -- The answer, which stays when the request is closed.
    add column outcome text check (outcome in ('identified', 'not_found', 'quoted')),
    add column revision integer not null default 0,
    add column search_text text generated always as (loose_text(
        list_name || description || manufacturer || model
        || coalesce(serial, '') || coalesce(phone, '') || coalesce(agent_note, '')
        || jsonb_path_query_array(snapshot, '$[*].partNumber')::text || jsonb_path_query_array(snapshot, '$[*].name')::text
    )) stored;
create index on requests (assignee_id) where assignee_id is not null;

-- A request could only be closed from its answer, and only one that was not found has no part.
alter table requests disable trigger touch;
update requests set outcome = case
    when status <> 'closed' then status
    when kind = 'quote' then 'quoted'
    when identified_part_id is null then 'not_found'
    else 'identified'
end
where status not in ('submitted', 'in_progress') and owner_id is not null;
alter table requests enable trigger touch;

alter table agent_presence enable row level security;
create policy team_reads on agent_presence for select using ((select caller_is_agent()));
create policy own on agent_presence using (agent_id = caller_id() and (select caller_is_agent()));

alter table inbox_notices enable row level security;
create policy agents on inbox_notices using ((select caller_is_agent()));

alter table reset_code_issues enable row level security;
create policy agents on reset_code_issues for select using ((select caller_is_agent()));

create policy agents_start on chat_channels for insert with check ((select caller_is_agent()));

grant execute on function loose_text to spares_app;
grant insert (id), update (assigned_at, snoozed_at, snoozed_until, labels) on chat_channels to spares_app;
grant select, insert, update on agent_presence to spares_app;
grant select, insert, delete on inbox_notices to spares_app;
grant select on reset_code_issues to spares_app;
grant update (assignee_id, outcome, revision) on requests to spares_app;
