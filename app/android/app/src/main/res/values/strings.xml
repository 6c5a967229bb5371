<resources>
    <string name="app_name">Scanline Scout</string>
    <string name="alerts_channel_name">Alerts and messages</string>
</resources>
