<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Everything is backed up except the Google token, its key
  versions and the calendar permission state, which are valid on one device only.
-->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="sharedpref" path="sensitive_info_2f369e457dc238e1.xml" />
    <exclude domain="sharedpref" path="rnsi.key_versions.xml" />
    <exclude domain="sharedpref" path="REACT_NATIVE_CALENDAR_PREFERENCES.xml" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="sensitive_info_2f369e457dc238e1.xml" />
    <exclude domain="sharedpref" path="rnsi.key_versions.xml" />
    <exclude domain="sharedpref" path="REACT_NATIVE_CALENDAR_PREFERENCES.xml" />
  </device-transfer>
</data-extraction-rules>
