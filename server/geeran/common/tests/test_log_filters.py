import logging


def test_failed_request_is_logged_without_its_pass_id(caplog):
    logging.getLogger("django.request").error("%s: %s", "Service Unavailable", "/passes/0123456789/revoke")

    assert caplog.messages == ["Service Unavailable: /passes/redacted/revoke"]
