import logging
import re

PASS_ID_IN_PATH = re.compile(r"(?<=/passes/)[0-9]+")


def redact_pass_ids(record: logging.LogRecord) -> bool:
    """Django logs the path of a failed request, and a pass ID in it would open the gate."""
    record.msg, record.args = PASS_ID_IN_PATH.sub("redacted", record.getMessage()), None
    return True
