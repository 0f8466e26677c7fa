from django.dispatch import Signal

# Sent with user, when an invitee takes over an account that anyone could have created.
account_claimed = Signal()
