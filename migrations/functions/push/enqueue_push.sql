-- Call in the transaction of the news itself. Anyone may push to an agent; only an agent may push to a customer.
-- `link` is the path in the app that a tap opens, and `badge` the number for the app's icon.
create or replace function enqueue_push(recipients uuid[], customer uuid, title text, body text, link text, badge integer default null)
returns void language plpgsql security definer as $$
begin
    -- The cuts keep a payload under both services' 4 KB. The lock passes over a phone that is signing out just now.
    insert into push_outbox (device_id, customer_id, title, body, link, badge)
    select d.id, customer, left(title, 80), case when length(body) > 240 then left(body, 239) || '…' else body end, link, badge
    from devices d join users u on u.id = d.user_id
    where d.user_id = any (recipients) and u.push_enabled and (u.role = 'agent' or (select caller_is_agent()))
    for key share of d;
    if found then
        perform pg_notify('push_enqueued', '');
    end if;
end $$;

grant execute on function enqueue_push to spares_app;
