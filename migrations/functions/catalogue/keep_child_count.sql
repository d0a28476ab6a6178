-- Keeps a parent's count of its children. Arguments: the parent table, its count column, and the child's reference.
-- An update that moves no child nets to nothing, and so writes nothing.
create or replace function keep_child_count() returns trigger language plpgsql security definer as $$
declare
    arrived text = format('select %I as id, 1 as change from new_rows', tg_argv[2]);
    departed text = format('select %I as id, -1 as change from old_rows', tg_argv[2]);
begin
    execute format(
        'update %1$I parent set %2$I = parent.%2$I + net.change
        from (select id, sum(change) as change from (%3$s) changes group by id having sum(change) <> 0) net
        where parent.id = net.id',
        tg_argv[0],
        tg_argv[1],
        case tg_op when 'INSERT' then arrived when 'DELETE' then departed else arrived || ' union all ' || departed end
    );
    return null;
end $$;
