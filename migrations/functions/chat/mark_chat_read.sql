-- Moves the caller's side's read mark forward. Gives no row when it does not move.
create or replace function mark_chat_read(conversation uuid, through integer) returns table (seq integer, read_at timestamptz)
language plpgsql security definer as $$
declare
    is_team boolean := caller_is_agent();
    channel chat_channels;
    read_before integer;
    marked integer;
begin
    select * into channel from chat_channels where id = conversation and (is_team or id = caller_id()) for no key update;
    if not found then
        if not is_team and conversation = caller_id() then
            return;
        end if;
        raise 'no_conversation';
    end if;
    read_before := case when is_team then channel.team_read_seq else channel.customer_read_seq end;
    seq := least(through, channel.last_seq);
    read_at := now()::timestamptz(3);
    if seq <= read_before then
        return;
    end if;

    update chat_messages m set read_at = now()
    where m.channel_id = conversation and m.seq > read_before and m.seq <= through
        and (m.sender_id = conversation) = is_team;
    get diagnostics marked = row_count;
    if is_team then
        update chat_channels set team_read_seq = seq, team_unread = team_unread - marked where id = conversation;
    else
        update chat_channels set customer_read_seq = seq, customer_unread = customer_unread - marked where id = conversation;
    end if;
    return next;
end $$;

grant execute on function mark_chat_read to spares_app;
