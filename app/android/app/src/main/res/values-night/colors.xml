<resources>
    <color name="accent">#75B2FB</color>
    <color name="header">#0F172A</color>
    <color name="page">#121212</color>
</resources>
