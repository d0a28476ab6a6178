-- The PDFs that a revision or a deletion left behind. Only files named here are ever removed, so a server that is
-- pointed at the wrong database deletes none.
create table retired_manual_files (
    sha256 text primary key,
    retired_at timestamptz(3) not null default now()
);

create function retire_manual_file() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    if old.sha256 is not null and old.sha256 is distinct from new.sha256 then
        insert into retired_manual_files (sha256) values (old.sha256)
        on conflict (sha256) do update set retired_at = excluded.retired_at;
    end if;
    return null;
end $$;

create trigger retire_file after update of sha256 or delete on manuals
for each row execute function retire_manual_file();
