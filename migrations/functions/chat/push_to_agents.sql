-- Tells one agent about a conversation or, given none, every agent who is not away. If all are away, all are told.
create or replace function push_to_agents(agent uuid, conversation uuid, title text, body text) returns void
language plpgsql security definer as $$
begin
    perform enqueue_push(
        array[team.id], conversation, title, body, 'inbox/' || conversation,
        (select count(*)::integer from chat_channels where waiting_since is not null and snoozed_at is null)
            + (select count(*)::integer from inbox_notices where agent_id = team.id)
    )
    from (
        select u.id, p.is_away is true as is_away, bool_and(p.is_away is true) over () as are_all_away
        from users u left join agent_presence p on p.agent_id = u.id
        where u.role = 'agent' and u.removed_at is null and u.id = coalesce(agent, u.id)
    ) team
    where (are_all_away or not team.is_away) and exists (select from devices where user_id = team.id);
end $$;

grant execute on function push_to_agents to spares_app;
