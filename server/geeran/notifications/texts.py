"""The title and body of each kind, for the inbox and for pushes. The Arabic is model-written."""

from datetime import date
from typing import NamedTuple

from geeran.accounts.models import Language
from geeran.notifications.models import Notification
from geeran.notifications.models import NotificationKind as Kind


class NotificationText(NamedTuple):
    title: str
    body: str


# Each entry is (English, Arabic). A template is "title|body".
TEMPLATES: dict[str, tuple[str, str]] = {
    Kind.REGISTRATION_APPROVED: (
        "Registration approved|Unit {unit} is now on your account.",
        "تمت الموافقة على التسجيل|أصبحت الوحدة {unit} في حسابك.",
    ),
    Kind.REGISTRATION_REJECTED: (
        "Registration not approved|See why unit {unit} was not approved.",
        "لم تتم الموافقة على التسجيل|اعرف سبب رفض تسجيل الوحدة {unit}.",
    ),
    Kind.CO_OWNER_ADDED: (
        "A co-owner was added|{name} now shares unit {unit}. Tell management if this is wrong.",
        "تمت إضافة مالك شريك|تمت إضافة {name} إلى الوحدة {unit}. أبلغ الإدارة إن كان هذا خطأ.",
    ),
    Kind.OWNERSHIP_ENDED: (
        "A unit was removed|Management removed unit {unit} from your account. Tell them if this is wrong.",
        "تمت إزالة وحدة|أزالت الإدارة الوحدة {unit} من حسابك. أبلغها إن كان هذا خطأ.",
    ),
    Kind.PERMIT_USED: ("Your visitor is here|{name} has entered the compound.", "وصل زائرك|تم تسجيل دخول {name}."),
    Kind.PERMIT_REVOKED: (
        "Permit revoked|Management revoked the permit of {name}.",
        "تم إلغاء التصريح|ألغت الإدارة تصريح زيارة {name}.",
    ),
    Kind.TENANT_PASS_REVOKED: (
        "Tenant pass revoked|Management revoked the pass of {name}.",
        "تم إلغاء تصريح المستأجر|ألغت الإدارة تصريح {name}.",
    ),
    Kind.MANUAL_ENTRY: (
        "Entry without a pass|The guard let {name} in for unit {unit}.",
        "دخول دون تصريح|سمح الأمن بدخول {name} إلى الوحدة {unit}.",
    ),
    Kind.MAINTENANCE_NOTE_ADDED: (
        "A note from maintenance|Read the new note on the request for unit {unit}.",
        "ملاحظة من الصيانة|اقرأ الملاحظة الجديدة على طلب الوحدة {unit}.",
    ),
    Kind.FEEDBACK_REPLIED: ("Management replied|{subject}", "ردّت الإدارة|{subject}"),
    Kind.ALERT_PUBLISHED: ("Alert from management|{title}", "تنبيه من الإدارة|{title}"),
    Kind.LISTING_APPROVED: (
        "Your listing is live|Owners can now see unit {unit}.",
        "تم نشر إعلانك|يمكن للملاك الآن رؤية الوحدة {unit}.",
    ),
    Kind.LISTING_REJECTED: (
        "Your listing is not live|See what management said about unit {unit}.",
        "إعلانك غير منشور|اقرأ ملاحظة الإدارة على إعلان الوحدة {unit}.",
    ),
    Kind.BOOKING_CANCELLED: (
        "Booking cancelled|Management cancelled {facility} on {date} at {time}.",
        "تم إلغاء الحجز|ألغت الإدارة حجز {facility} يوم {date} الساعة {time}.",
    ),
}
MAINTENANCE_TITLES = {
    "plumbing": ("Plumbing request, {unit}", "طلب السباكة، {unit}"),
    "electricity": ("Electricity request, {unit}", "طلب الكهرباء، {unit}"),
    "cleaning": ("Cleaning request, {unit}", "طلب النظافة، {unit}"),
    "irrigation": ("Irrigation request, {unit}", "طلب الري، {unit}"),
    "other": ("Maintenance request, {unit}", "طلب الصيانة، {unit}"),
}
MAINTENANCE_BODIES = {
    "submitted": ("The request was submitted.", "تم إرسال الطلب."),
    "assigned": ("A technician has been assigned.", "تم تكليف فني بالطلب."),
    "quoted": ("The quote is EGP {cost}. Accept or reject it.", "عرض السعر {cost} ج.م، في انتظار ردك."),
    "approved": ("The quote of EGP {cost} was accepted.", "تم قبول عرض السعر {cost} ج.م."),
    "rejected": ("The quote was rejected.", "تم رفض عرض السعر."),
    "in_progress": ("The work has started.", "بدأ العمل."),
    "completed": ("The work is complete. The cost is EGP {cost}.", "اكتمل العمل. التكلفة {cost} ج.م."),
    "cancelled": ("The request was cancelled.", "تم إلغاء الطلب."),
}
FREE_COMPLETION_BODY = ("The work is complete, free of charge.", "اكتمل العمل بدون مقابل.")
ARABIC_WEEKDAYS = ("الإثنين", "الثلاثاء", "الأربعاء", "الخميس", "الجمعة", "السبت", "الأحد")
ARABIC_MONTHS = (
    "يناير",
    "فبراير",
    "مارس",
    "أبريل",
    "مايو",
    "يونيو",
    "يوليو",
    "أغسطس",
    "سبتمبر",
    "أكتوبر",
    "نوفمبر",
    "ديسمبر",
)


def format_day(day: date, *, is_arabic: bool) -> str:
    """Match the app's format, such as "Fri 15 Jan"."""
    if is_arabic:
        return f"{ARABIC_WEEKDAYS[day.weekday()]} {day.day} {ARABIC_MONTHS[day.month - 1]}"
    return f"{day:%a} {day.day} {day:%b}"


def render_text(notification: Notification, language: str) -> NotificationText:
    is_arabic = language == Language.ARABIC
    parameters = notification.parameters
    if notification.kind == Kind.MAINTENANCE_UPDATED:
        title = MAINTENANCE_TITLES[parameters["category"]][is_arabic]
        is_free_completion = parameters["status"] == "completed" and parameters["cost"] == "0.00"
        body = (FREE_COMPLETION_BODY if is_free_completion else MAINTENANCE_BODIES[parameters["status"]])[is_arabic]
    else:
        title, body = TEMPLATES[notification.kind][is_arabic].split("|")
    if "date" in parameters:
        parameters = {**parameters, "date": format_day(date.fromisoformat(parameters["date"]), is_arabic=is_arabic)}
    if is_arabic:
        # Isolates keep a Latin name or a unit label from reordering the sentence.
        parameters = {name: f"\u2068{value}\u2069" for name, value in parameters.items()}
    return NotificationText(title.format_map(parameters), body.format_map(parameters))
