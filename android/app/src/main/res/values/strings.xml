<!-- Text that Kotlin shows without JavaScript. All other text is in src/shared/i18n. -->
<resources>
    <string name="app_name">Textward</string>

    <string name="channel_codes">Codes</string>
    <string name="channel_codes_description">One-time codes that you can copy with a tap</string>
    <string name="channel_messages">Messages</string>
    <string name="channel_messages_description">New texts, and texts that could not be sent</string>
    <string name="channel_warnings">Warnings</string>
    <string name="channel_warnings_description">Texts that look like scams</string>

    <string name="notification_user_name">You</string>
    <string name="unknown_sender">Unknown sender</string>
    <string name="new_message">New message</string>
    <string name="send_failed">Message not sent. Tap to try again.</string>
    <string name="copy_failed">Couldn\'t copy the code. Open Textward to see it.</string>
    <string name="mms_download_failed">Couldn\'t download the message. Check that mobile data is on.</string>
</resources>
