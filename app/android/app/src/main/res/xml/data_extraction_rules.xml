<!-- allowBackup does not stop a transfer to a new phone, where the copied session could not be
     decrypted and the storage library would fall back to plain text. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
