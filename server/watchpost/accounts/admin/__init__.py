from django.contrib import admin
from django.contrib.auth.models import Group

from watchpost.accounts.admin.login import ThrottledLoginForm
from watchpost.accounts.admin.users import GroupAdmin, UserAdmin
from watchpost.accounts.models import User

admin.site.login_form = ThrottledLoginForm
admin.site.register(User, UserAdmin)
admin.site.unregister(Group)
admin.site.register(Group, GroupAdmin)
