-- A manual's row gets its new file before its pages are replaced, so the old text is still here. The last 20 are kept.
create or replace function keep_manual_revision() returns trigger language plpgsql security definer as $$
begin
    insert into manual_revisions (manual_id, sha256, texts)
    values (old.id, old.sha256, array(select text from manual_pages where manual_id = old.id order by page))
    on conflict (manual_id, sha256) do update set texts = excluded.texts, replaced_at = excluded.replaced_at;
    delete from manual_revisions where manual_id = old.id and (sha256 = new.sha256 or sha256 in (
        select sha256 from manual_revisions where manual_id = old.id order by replaced_at desc offset 20
    ));
    return null;
end $$;

create or replace trigger keep_revision after update of sha256 on manuals
for each row when (old.sha256 <> new.sha256) execute function keep_manual_revision();
