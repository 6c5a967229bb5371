<resources>
    <string name="app_name">Scanline Scout</string>
    <string name="alerts_channel_name">Saved search alerts</string>
</resources>
