from django.contrib import admin
from django.utils.translation import gettext_lazy as _

from watchpost.sites.admin.invitations import InvitationAdmin
from watchpost.sites.admin.memberships import MembershipAdmin
from watchpost.sites.admin.sites import SiteAdmin
from watchpost.sites.models import Invitation, Membership, Site

admin.site.index_title = _("Overview")
admin.site.index_template = "sites/admin/overview.html"
admin.site.register(Site, SiteAdmin)
admin.site.register(Membership, MembershipAdmin)
admin.site.register(Invitation, InvitationAdmin)
