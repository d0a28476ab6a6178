drop function if exists send_chat_message(bytea, chat_messages, text);

-- The only way to write a message, in one round trip. It takes the session's token, so an open socket can do nothing
-- once its session has ended. A message already stored gives no row. Exceptions are named in messages.service.ts.
-- An agent's reply answers the messages up to `seen_seq`, or all of them when that is null.
create or replace function send_chat_message(token_hash bytea, draft chat_messages, node text, seen_seq integer default null)
returns setof chat_messages language plpgsql security definer as $$
declare
    sender record;
    channel chat_channels;
    presence agent_presence;
    from_team boolean;
begin
    select * into sender from session_caller(token_hash);
    if not found then
        raise 'signed_out';
    end if;
    perform set_config('spares.caller_id', sender.id::text, true);
    from_team := sender.role = 'agent';

    -- A withdrawal takes the same lock, so that either this sees the withdrawal or the withdrawal sees the message.
    perform pg_advisory_xact_lock(hashtextextended(draft.id::text, 0));
    if exists (select from idempotency_keys where user_id = sender.id and key = draft.id::text and request_hash = '') then
        raise 'withdrawn';
    end if;

    -- The row lock puts a conversation's messages in order, and makes a simultaneous repeat wait for the first.
    select * into channel from chat_channels
    where id = draft.channel_id and (from_team or id = sender.id) for no key update;
    if not found then
        if from_team or draft.channel_id <> sender.id then
            raise 'no_conversation';
        end if;
        insert into chat_channels (id) values (sender.id)
        on conflict (id) do update set last_seq = chat_channels.last_seq returning * into channel;
    end if;

    draft.seq := channel.last_seq + 1;
    draft.sender_id := sender.id;
    draft.sender_name := (select display_name from users where id = sender.id);
    draft.created_at := greatest(clock_timestamp(), channel.last_message_at);
    draft.read_at := null;
    if draft.manual_id is not null and draft.manual_sha256 is null then
        draft.manual_sha256 := (select sha256 from manuals where id = draft.manual_id);
    end if;
    insert into chat_messages select draft.* on conflict (id) do nothing;
    if not found then
        return;
    end if;

    if draft.image_url is not null then
        if not attach_upload(draft.image_url, channel.id) then
            raise 'not_own_upload';
        end if;
    end if;
    if draft.manual_id is not null then
        if not exists (select from manuals where id = draft.manual_id and listed and pages >= coalesce(draft.page, 1)) then
            raise 'no_page';
        end if;
    end if;

    if from_team then
        channel.answered_seq := greatest(channel.answered_seq, least(seen_seq, channel.last_seq));
        -- A reply never makes a conversation wait that did not, nor for longer than it has.
        if channel.waiting_since is not null then
            channel.waiting_since := (
                select greatest(asked_at, channel.waiting_since)
                from unanswered_since(channel.id, channel.answered_seq) asked_at where asked_at is not null
            );
        end if;
        select * into presence from agent_presence where agent_id = sender.id;
        if channel.assignee_id is null and presence.is_away is not true then
            channel.assignee_id := sender.id;
        end if;
        if presence.replied_at is null or presence.replied_at < now() - interval '1 minute' then
            insert into agent_presence (agent_id, replied_at) values (sender.id, now())
            on conflict (agent_id) do update set replied_at = now();
        end if;
    else
        channel.waiting_since := coalesce(channel.waiting_since, draft.created_at);
        channel.snoozed_at := null;
        channel.snoozed_until := null;
    end if;

    update chat_channels set
        last_seq = draft.seq,
        last_message_at = draft.created_at,
        customer_unread = customer_unread + from_team::integer,
        team_unread = team_unread + (not from_team)::integer,
        assignee_id = channel.assignee_id,
        answered_seq = channel.answered_seq,
        waiting_since = channel.waiting_since,
        snoozed_at = channel.snoozed_at,
        snoozed_until = channel.snoozed_until,
        resolved_at = null
    where id = channel.id returning * into channel;

    perform push_chat_message(draft, channel);
    -- In the transaction, so that the other nodes hear of it even if this one dies as it commits.
    perform pg_notify('chat_message', node || ' ' || draft.id);
    return next draft;
end $$;

grant execute on function send_chat_message to spares_app;
