{% load i18n %}{% include "accounts/pages/result.html" with is_success=False title=_("The form could not be sent") description=_("Allow cookies for this page, then open it again.") %}
