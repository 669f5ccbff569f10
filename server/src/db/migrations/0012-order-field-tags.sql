-- Tags now name their field, and an order's words include its asset's name and tag.
SELECT request_rebuild('work_orders_search');
