from geeran.common.errors import Reason


class AccountReason(Reason):
    WRONG_SIGN_IN_CODE = 401, "code does not match the latest code sent to email."
    EXPIRED_SIGN_IN_CODE = 401, "email has no unused code from the last 10 minutes."
    TOO_MANY_ATTEMPTS = 401, "The code of email has reached its limit of 5 attempts."
    EMAIL_TAKEN = 409, "email already belongs to an account."
    LAST_STAFF = 409, "The last approved staff account cannot be disabled or deleted."
    EMAIL_UNAVAILABLE = 503, "The SMTP server did not accept the message."
