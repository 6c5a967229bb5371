-- A waiting exclusive lock blocks every later request for the shared one. This function leaves the
-- queue at intervals, so one slow holder of the shared lock does not stop all the others.
CREATE FUNCTION acquire_exclusive_lock(lock_key bigint) RETURNS void
LANGUAGE plpgsql SET lock_timeout = '500ms' AS $$
BEGIN
  LOOP
    BEGIN
      PERFORM pg_advisory_xact_lock(lock_key);
      RETURN;
    EXCEPTION WHEN lock_not_available THEN
      PERFORM pg_sleep(0.25);
    END;
  END LOOP;
END
$$;
