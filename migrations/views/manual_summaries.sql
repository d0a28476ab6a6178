drop view if exists manual_summaries;
create view manual_summaries as
select
    m.id,
    m.title,
    m.type,
    m.manufacturer_id,
    json_build_object('id', maker.id::text, 'name', maker.name) as manufacturer,
    coalesce(fitted.ids, '[]') as model_ids,
    coalesce(fitted.models, '[]') as models,
    '/files/manuals/' || m.sha256 || '.pdf' as file_url,
    m.cover_url,
    m.pages,
    m.size_bytes,
    m.sha256,
    m.has_text,
    m.content_version,
    m.created_at,
    m.updated_at
from manuals m
join manufacturers maker on maker.id = m.manufacturer_id
cross join lateral (
    select json_agg(id::text) as ids,
        json_agg(json_build_object('id', id::text, 'name', name, 'code', code)) as models
    from (
        select model.id, model.name, model.code from manual_models mm join models model on model.id = mm.model_id
        where mm.manual_id = m.id order by model.name collate natural_order, model.id
    ) sorted
) fitted
where m.listed;

grant select on manual_summaries to spares_app;
