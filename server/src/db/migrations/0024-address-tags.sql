-- The search indexes gain a tag for each street and house of a record's address.
SELECT request_rebuild('assets_search');
SELECT request_rebuild('issues_search');
SELECT request_rebuild('work_orders_search');
